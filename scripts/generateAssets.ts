import { generateFonts } from './assets/fonts';
import { generateIcons } from './assets/icons';
import { generateSounds } from './assets/sounds';

void Promise.all([generateFonts(), generateIcons(), generateSounds()]);
