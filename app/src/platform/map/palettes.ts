const light = {
  land: '#E1EED6',
  abroad: '#E8E9E6',
  builtUp: '#F4F0E8',
  water: '#A9D5E8',
  border: '#8496A1',
  faintBorder: '#BFC8CC',
  highway: '#F8CF74',
  road: '#FFFFFF',
  roadEdge: '#D6CDB9',
  ink: '#22333C',
  faintInk: '#52626C',
  waterInk: '#1F5A73',
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#1B2B2E',
  abroad: '#151D22',
  builtUp: '#26343C',
  water: '#0C3A50',
  border: '#647782',
  faintBorder: '#2F3F48',
  highway: '#7D6F4B',
  road: '#465862',
  roadEdge: '#152026',
  ink: '#E1EAEE',
  faintInk: '#9DAEB8',
  waterInk: '#7DBBD3',
};

export const PALETTES: Record<'neutral' | 'danger', Record<'light' | 'dark', Palette>> = {
  neutral: { light, dark },
  danger: {
    light: {
      ...light,
      land: '#FADCDA',
      abroad: '#EBD5D4',
      builtUp: '#FEEEEC',
      water: '#C3D3DF',
      border: '#BE222B',
      faintBorder: '#CDB0B0',
      highway: '#F2A19C',
      roadEdge: '#E8B9B6',
      faintInk: '#6E4B4D',
    },
    dark: {
      ...dark,
      land: '#34171B',
      abroad: '#211316',
      builtUp: '#452126',
      water: '#1B2C3A',
      border: '#C9666A',
      faintBorder: '#4A2E32',
      highway: '#96474B',
      road: '#6B3A3F',
      roadEdge: '#261114',
      faintInk: '#CFAEB0',
    },
  },
};
