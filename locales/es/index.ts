import { access } from './access';
import { batch } from './batch';
import { cards } from './cards';
import { categories } from './categories';
import { common } from './common';
import { help } from './help';
import { images } from './images';
import { lessons } from './lessons';
import { navigation } from './navigation';
import { pin } from './pin';
import { player } from './player';
import { progress } from './progress';
import { recovery } from './recovery';
import { results } from './results';
import { settings } from './settings';
import { share } from './share';
import { students } from './students';
import { teaching } from './teaching';
import { voice } from './voice';

/** Model-translated from English. */
export const es = {
  access,
  batch,
  cards,
  categories,
  common,
  help,
  images,
  lessons,
  navigation,
  pin,
  player,
  progress,
  recovery,
  results,
  settings,
  share,
  students,
  teaching,
  voice,
};
