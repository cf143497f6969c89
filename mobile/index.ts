import '@expo/metro-runtime';
import '@context/startCrashReports';
import '@/platform/fetchFonts';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
