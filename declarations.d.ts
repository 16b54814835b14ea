/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.svg' {
  import type {FC} from 'react';
  import type {SvgProps} from 'react-native-svg';

  const Picture: FC<SvgProps>;
  export default Picture;
}

declare module 'iconsax-react-native/dist/esm/*' {
  import type {Icon} from 'iconsax-react-native';

  const Glyph: Icon;
  export default Glyph;
}
