export * from './brandMark';
export * from './colors';
export * from './dataColors';
export * from './layout';
export * from './typography';
