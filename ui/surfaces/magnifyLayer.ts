import type { MapLayerFactory } from '../map/mapLayer';

/** Draws the same area with lines and labels `scale` times as large, and with the detail of a lower zoom. */
export function magnifyLayer(createLayer: MapLayerFactory, scale: number): MapLayerFactory {
  return (context) => {
    const layer = createLayer(context);
    return {
      selectInput: (state) => layer.selectInput(state),
      draw(canvas, { x, y, zoom, width, height }, input) {
        const viewport = {
          x,
          y,
          zoom: zoom - Math.log2(scale),
          width: width / scale,
          height: height / scale,
        };
        canvas.save();
        canvas.scale(scale, scale);
        layer.draw(canvas, viewport, input);
        canvas.restore();
      },
      dispose: () => layer.dispose?.(),
    };
  };
}
