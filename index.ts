import '@expo/metro-runtime';
import 'intl-pluralrules';
import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';

registerRootComponent(App);
