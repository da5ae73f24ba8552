// The sheet's own input tracks the keyboard through an API that react-native-web lacks.
export { TextInput as SheetInput } from 'react-native';
