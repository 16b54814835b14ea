import type {Icon} from 'iconsax-react-native';
import Add from 'iconsax-react-native/dist/esm/Add';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import More from 'iconsax-react-native/dist/esm/More';
import Repeat from 'iconsax-react-native/dist/esm/Repeat';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import Svg, {Path} from 'react-native-svg';

function solid(outline: string): Icon {
  return ({size, color}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={outline} fill={color} fillRule="evenodd" />
    </Svg>
  );
}

function stroked(line: string, width: number): Icon {
  return ({size, color}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={line}
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Iconsax sets the bold form of these in a filled box, which we never want. */
function alwaysLinear(Glyph: Icon): Icon {
  return props => <Glyph {...props} variant="Linear" />;
}

const ballHoles = [
  '12 10.4',
  '12 5',
  '17.1 8.7',
  '15.2 14.8',
  '8.8 14.8',
  '6.9 8.7',
]
  .map(top => `M${top}a1.6 1.6 0 0 0 0 3.2a1.6 1.6 0 0 0 0-3.2z`)
  .join('');

export const FloorballIcon = solid(
  `M12 2a10 10 0 0 0 0 20a10 10 0 0 0 0-20z${ballHoles}`,
);
export const DumbbellIcon = solid(
  'M4 8.5a3 3 0 0 1 6 0V11h4V8.5a3 3 0 0 1 6 0v7a3 3 0 0 1-6 0V13h-4v2.5a3 3 0 0 1-6 0zM1.2 9.5a.9.9 0 0 1 1.8 0v5a.9.9 0 0 1-1.8 0zM21 9.5a.9.9 0 0 1 1.8 0v5a.9.9 0 0 1-1.8 0z',
);
export const FlagIcon = solid(
  'M4 3a1 1 0 0 1 2 0v.5h13a.9.9 0 0 1 .7 1.4L16.8 9.2l2.9 4.4a.9.9 0 0 1-.7 1.4H6v6a1 1 0 0 1-2 0z',
);
export const FlameIcon = solid(
  'M12.6 2c.6 4.6 6.9 6.6 6.9 12.6a7.5 7.4 0 0 1-15 0c0-2.2.9-4 2.3-5.4.3 1.3 1 2.1 1.9 2.5C8.3 7.6 9.6 4 12.6 2zM12 13.2c-1.6 1.4-2.7 2.6-2.7 4a2.7 2.7 0 0 0 5.4 0c0-1.4-1.1-2.6-2.7-4z',
);
export const BottleIcon = solid(
  'M10.5 2.5a1 1 0 0 1 1-1h1a1 1 0 0 1 1 1V4H14a1.5 1.5 0 0 1 1.5 1.5V7h-7V5.5A1.5 1.5 0 0 1 10 4h.5zM9 8h6a2 2 0 0 1 2 2v2H7v-2a2 2 0 0 1 2-2zM8 13h8v2H8zM7 16h10v4a2.5 2.5 0 0 1-2.5 2.5h-5A2.5 2.5 0 0 1 7 20z',
);
export const ShirtIcon = solid(
  'M8.5 3a3.5 3 0 0 0 7 0l5.3 2.5a1.2 1.2 0 0 1 .6 1.5L20 10.8l-2.5-.8v9.5A1.5 1.5 0 0 1 16 21H8a1.5 1.5 0 0 1-1.5-1.5V10l-2.5.8L2.6 7a1.2 1.2 0 0 1 .6-1.5z',
);
export const CheckIcon = stroked('M6 12.5l4 4 8-8.5', 2.5);
export const CloseIcon = stroked('M6.5 6.5l11 11m0-11l-11 11', 1.5);

export const PlusIcon = alwaysLinear(Add);
export const MinusIcon = stroked('M6 12h12', 1.5);
export const ChevronLeftIcon = alwaysLinear(ArrowLeft2);
export const ChevronRightIcon = alwaysLinear(ArrowRight2);
export const MoreIcon = alwaysLinear(More);
export const RepeatIcon = alwaysLinear(Repeat);
export const SearchIcon = alwaysLinear(SearchNormal1);
