// Everything that imports Skia is behind this file, so that a browser fetches it as one late chunk.
export { drawCard } from './draw-card';
export { HeatmapCanvas } from './heatmap-canvas';
export { TrendCanvas } from './trend-canvas';
