export type Shade = 'ground' | 'deep' | 'mid' | 'bright' | 'light';
export type Palette = Record<Shade, string>;

const createPalette = (
  ground: string,
  deep: string,
  mid: string,
  bright: string,
  light: string,
): Palette => ({
  ground,
  deep,
  mid,
  bright,
  light,
});

export const PALETTES = {
  ember: createPalette('#2A0F14', '#A3231F', '#F2552C', '#FF9F45', '#FFE7C2'),
  midnight: createPalette(
    '#12143F',
    '#2F3BC4',
    '#8190FF',
    '#FF7A5C',
    '#FFE3D3',
  ),
  lagoon: createPalette('#062B30', '#0B6E6E', '#23B5A0', '#FFA53F', '#FFF1CF'),
  orchid: createPalette('#26103A', '#6B25A8', '#E0479E', '#FF9966', '#FFE6D9'),
  moss: createPalette('#12261A', '#2B6B40', '#A8C545', '#FF9DB0', '#FBF5D5'),
  brass: createPalette('#1C1610', '#8A4518', '#D9862A', '#FFCB57', '#FFF4DA'),
  cherry: createPalette('#330A22', '#9C1247', '#FF4365', '#FFA8B8', '#FFEFDD'),
  harbour: createPalette('#0A2140', '#125C9E', '#46B3E6', '#FFD447', '#F6F7EC'),
};
