// Tests and scripts word things before any pass has chosen a language.
import { speak } from '../language/languages';

speak(['en']);
