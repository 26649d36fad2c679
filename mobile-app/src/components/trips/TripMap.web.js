// Google's map view is for phones only. In a browser the drawing is the map.
export { default } from './RouteDrawing';
