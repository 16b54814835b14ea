import type {FC} from 'react';
import type {SvgProps} from 'react-native-svg';
import Avatar00 from '../../assets/avatars/00.svg';
import Avatar01 from '../../assets/avatars/01.svg';
import Avatar02 from '../../assets/avatars/02.svg';
import Avatar03 from '../../assets/avatars/03.svg';
import Avatar04 from '../../assets/avatars/04.svg';
import Avatar05 from '../../assets/avatars/05.svg';
import Avatar06 from '../../assets/avatars/06.svg';
import Avatar07 from '../../assets/avatars/07.svg';
import Avatar08 from '../../assets/avatars/08.svg';
import Avatar09 from '../../assets/avatars/09.svg';
import Avatar10 from '../../assets/avatars/10.svg';
import Avatar11 from '../../assets/avatars/11.svg';
import Avatar12 from '../../assets/avatars/12.svg';
import Avatar13 from '../../assets/avatars/13.svg';
import Avatar14 from '../../assets/avatars/14.svg';
import Avatar15 from '../../assets/avatars/15.svg';
import Avatar16 from '../../assets/avatars/16.svg';
import Avatar17 from '../../assets/avatars/17.svg';
import Avatar18 from '../../assets/avatars/18.svg';
import Avatar19 from '../../assets/avatars/19.svg';
import Avatar20 from '../../assets/avatars/20.svg';
import Avatar21 from '../../assets/avatars/21.svg';
import Avatar22 from '../../assets/avatars/22.svg';
import Avatar23 from '../../assets/avatars/23.svg';

/** By `avatarId`. The files are square and hold no ids, which would collide in a browser. */
export const avatarPictures: readonly FC<SvgProps>[] = [
  Avatar00,
  Avatar01,
  Avatar02,
  Avatar03,
  Avatar04,
  Avatar05,
  Avatar06,
  Avatar07,
  Avatar08,
  Avatar09,
  Avatar10,
  Avatar11,
  Avatar12,
  Avatar13,
  Avatar14,
  Avatar15,
  Avatar16,
  Avatar17,
  Avatar18,
  Avatar19,
  Avatar20,
  Avatar21,
  Avatar22,
  Avatar23,
];
