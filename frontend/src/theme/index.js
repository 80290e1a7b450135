export * from './dimensions';
export { createStyles, usePalette } from './styles';
export { TEXT_VARIANTS } from './typography';
export { useIsSmallScreen } from './useIsSmallScreen';
