// These packages ship no types; only the members that this tool uses are declared.

declare module '@mapnik/mapnik' {
  namespace mapnik {
    class Color {
      constructor(cssColor: string);
    }
    class ImageView {
      encode(
        format: string,
        callback: (error: Error | null, data: Buffer) => void,
      ): void;
    }
    class Image {
      constructor(width: number, height: number);
      fillSync(color: Color): void;
      setPixel(x: number, y: number, color: Color): void;
      view(x: number, y: number, width: number, height: number): ImageView;
    }
    class Map {
      constructor(width: number, height: number);
      extent: number[];
      fromStringSync(xml: string, options: {strict: boolean}): void;
      resize(width: number, height: number): void;
      render(
        image: Image,
        options: {scale: number},
        callback: (error: Error | null) => void,
      ): void;
    }
    function register_default_input_plugins(): void;
    function register_fonts(directory: string): boolean;
  }
  export default mapnik;
}

declare module 'd3-geo-projection' {
  import type {GeoProjection} from 'd3-geo';
  export function geoProject<T>(object: T, projection: GeoProjection): T;
}

declare module 'lineclip' {
  export function clipPolyline(line: number[][], box: number[]): number[][][];
}
