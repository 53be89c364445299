import './src/platform/validation';
import 'expo-router/entry';
