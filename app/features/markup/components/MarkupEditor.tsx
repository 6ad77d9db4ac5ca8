import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { PictureSize } from '@/domain/photos/pictureSize';
import type { MarkupColor, MarkupShape, MarkupTool } from '@/domain/records/markup';
import { PhotoPicture } from '@/features/photos/components/PhotoPicture';
import { useAction } from '@/hooks/useAction';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { saveMarkup, type MeasuredPhoto } from '../services/markPhoto';
import { useMarkHistory } from '../useMarkHistory';
import { ColorChoice, ToolChoice } from './Choices';
import { DrawingPad } from './DrawingPad';
import { LabelSheet } from './LabelSheet';
import { MarkupOverlay } from './MarkupOverlay';

// Android takes a drag from the very edge of the screen as "back".
const SIDE_MARGIN = 16;

function fitted(picture: PictureSize, room: PictureSize): PictureSize {
  const scale = Math.min((room.width - 2 * SIDE_MARGIN) / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export function MarkupEditor({ photo }: { photo: MeasuredPhoto }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marks = useMarkHistory(photo.markup);
  const allowLeaving = useUnsavedGuard(marks.hasChanges);
  const [tool, setTool] = useState<MarkupTool>('pen');
  const [colour, setColour] = useState<MarkupColor>('red');
  const [room, setRoom] = useState<PictureSize>();
  const [awaitingText, setAwaitingText] = useState<MarkupShape>();
  const size = room && fitted(photo, room);

  // A line begun at the picture's left edge would otherwise swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const save = useAction(async () => {
    await saveMarkup(photo.id, marks.shapes);
    allowLeaving();
    navigation.goBack();
  });

  const footer = (
    <>
      <ToolChoice value={tool} onChange={setTool} />
      <View className="flex-row items-center gap-2">
        <ColorChoice value={colour} onChange={setColour} />
        <IconButton
          icon="arrow-undo"
          label={t('common.undo')}
          disabled={!marks.canUndo}
          onPress={marks.undo}
        />
        <IconButton
          icon="arrow-redo"
          label={t('markup.redo')}
          disabled={!marks.canRedo}
          onPress={marks.redo}
        />
      </View>
      <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
    </>
  );

  return (
    <Screen title={t('markup.title')} subtitle={t(`markup.hint.${tool}`)} scrolls={false} footer={footer}>
      <View
        accessible
        role="img"
        aria-label={t('markup.picture', { count: marks.shapes.length })}
        className="flex-1 items-center justify-center bg-black"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
      >
        {size && (
          <View style={size}>
            <PhotoPicture photo={{ ...photo, markup: [] }} />
            <DrawingPad
              size={size}
              shapes={marks.shapes}
              tool={tool}
              colour={colour}
              onDrawn={tool === 'text' ? setAwaitingText : marks.add}
            />
            {/* Labels are the system's text, since Skia has no fallback for letters that its one font lacks. */}
            <MarkupOverlay
              shapes={marks.shapes.filter(({ type }) => type === 'text')}
              {...size}
              fit="contain"
            />
          </View>
        )}
      </View>
      {awaitingText && (
        <LabelSheet
          onAdd={(text) => marks.add({ ...awaitingText, text })}
          onClose={() => setAwaitingText(undefined)}
        />
      )}
    </Screen>
  );
}
