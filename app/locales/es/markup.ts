import type { markup as english } from '../en/markup';

export const markup: typeof english = {
  title: 'Marcar foto',
  picture_one: 'Foto con {{count, count}} marca',
  picture_other: 'Foto con {{count, count}} marcas',
  redo: 'Rehacer',
  tools: 'Herramienta',
  tool: { pen: 'Lápiz', arrow: 'Flecha', rectangle: 'Recuadro', text: 'Texto' },
  hint: {
    pen: 'Dibuja con el dedo',
    arrow: 'Arrastra hacia el punto',
    rectangle: 'Arrastra en diagonal',
    text: 'Toca donde va el texto',
  },
  colors: 'Color',
  color: { red: 'Rojo', yellow: 'Amarillo', blue: 'Azul' },
  label: {
    title: 'Agregar texto',
    field: 'Texto sobre la foto',
    hint: 'Se ve donde aparezca esta foto, también en los informes.',
    add: 'Agregar',
  },
};
