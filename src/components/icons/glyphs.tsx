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
export const CheckIcon = stroked('M6 12.5l4 4 8-8.5', 2.5);
export const CloseIcon = stroked('M6.5 6.5l11 11m0-11l-11 11', 1.5);

export const PlusIcon = alwaysLinear(Add);
export const MinusIcon = stroked('M6 12h12', 1.5);
export const ChevronLeftIcon = alwaysLinear(ArrowLeft2);
export const ChevronRightIcon = alwaysLinear(ArrowRight2);
export const MoreIcon = alwaysLinear(More);
export const RepeatIcon = alwaysLinear(Repeat);
export const SearchIcon = alwaysLinear(SearchNormal1);
