export * from './metrics';
export type { ColorName } from './palettes';
export * from './themes';
export * from './tones';
export * from './typography';
