import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Rect} from 'react-native-svg';

interface BackdropProps {
  renderGradient: (id: string) => ReactElement;
}

/** Paints the whole of its parent, behind the siblings that follow it. */
export function Backdrop({renderGradient}: BackdropProps): ReactElement {
  // In a browser ids are shared by every screen, and a hidden screen's gradient paints nothing.
  const id = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>{renderGradient(id)}</Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
