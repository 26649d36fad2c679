export { openURL as default } from 'expo-linking';
