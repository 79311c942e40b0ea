import './src/platform/start';
import 'expo-router/entry';
