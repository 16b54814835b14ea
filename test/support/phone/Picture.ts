// Every imported .svg file is this empty picture.
export {Svg as default} from 'react-native-svg';
