export type { Face, Pairing } from '../../../plugins/watch';
export { widgetLanguage } from './faceWords';
export { createGlance, type Glance, type GlanceStatus } from './glance';
export { watchLines } from './watchLines';
export { WIDGET_LINK } from '../../../plugins/watch';
