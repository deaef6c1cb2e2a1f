import { createPalette } from '../radar/palettes';

/** Grey for warm scenes, then the usual enhancement of cloud tops below -30 °C. */
// prettier-ignore
export const INFRARED = createPalette([-90, 30], [
  [-110, '#FFFFFF'], [-90, '#FFFFFF'], [-84, '#B65CE0'], [-79, '#F5A9E1'], [-74, '#2A0A12'],
  [-67, '#E3231B'], [-60, '#F7941D'], [-55, '#F5E636'], [-48, '#35C948'], [-41, '#1F49C7'],
  [-35, '#2FB4E8'], [-30, '#BDF0F7'], [-29.5, '#E4E8EC'], [0, '#838A94'], [20, '#2E343E'],
  [40, '#05070B'],
]);

/** Close to the square root of reflectance, which keeps land and thin cloud apart. */
// prettier-ignore
export const VISIBLE = createPalette([0, 100], [
  [0, '#04060A'], [4, '#23282F'], [10, '#454B53'], [20, '#6C727A'], [35, '#959AA1'],
  [55, '#BEC2C7'], [80, '#E5E7EA'], [105, '#FFFFFF'],
]);

/** Dry air is yellow to red, moist air blue to white, and high cloud green. */
// prettier-ignore
export const WATER_VAPOR = createPalette([-78, -5], [
  [-110, '#FFFFFF'], [-82, '#F0A6E6'], [-72, '#2CB5A8'], [-62, '#14632B'], [-53, '#6DB56B'],
  [-45, '#F4F7F6'], [-38, '#97A3DC'], [-31, '#3440A8'], [-26, '#141B4F'], [-22, '#5C5A2A'],
  [-17, '#E8D82C'], [-10, '#F0861C'], [0, '#C21F1A'],
]);

// prettier-ignore
export const PRECIPITATION_RATE = createPalette([0, 100], [
  [0, '#27567D00'], [0.2, '#27567D99'], [1, '#3A8FB7'], [3, '#3CC46B'], [8, '#128A38'],
  [13, '#F2E23A'], [25, '#F59B1E'], [40, '#EE3324'], [60, '#9E1020'], [75, '#F07BE0'],
  [100, '#8E3BD6'], [150, '#FFFFFF'],
]);

// prettier-ignore
export const HOURLY_PRECIPITATION = createPalette([0, 76.2], [
  [0, '#5FBF7A00'], [0.3, '#5FBF7A99'], [2.5, '#3CC46B'], [6, '#128A38'], [10, '#2C8FD6'],
  [15, '#6FD8F0'], [20, '#F2E23A'], [28, '#F59B1E'], [38, '#EE3324'], [50, '#9E1020'],
  [62, '#F07BE0'], [76, '#8E3BD6'], [100, '#FFFFFF'],
]);

// prettier-ignore
export const TOTAL_PRECIPITATION = createPalette([0, 152.4], [
  [0, '#5FBF7A00'], [0.3, '#5FBF7A99'], [4, '#3CC46B'], [12, '#128A38'], [19, '#2C8FD6'],
  [28, '#6FD8F0'], [40, '#F2E23A'], [55, '#F59B1E'], [76, '#EE3324'], [100, '#9E1020'],
  [125, '#F07BE0'], [152, '#8E3BD6'], [250, '#FFFFFF'],
]);

/** The step from blue to teal marks freezing. */
// prettier-ignore
export const TEMPERATURE = createPalette([-30, 45], [
  [-100, '#F4E9FA'], [-40, '#F4E9FA'], [-30, '#D58BDB'], [-20, '#8247C2'], [-12, '#3F4FC9'],
  [-5, '#4A9BE8'], [-0.25, '#B5E4FA'], [0, '#1F9E9A'], [7, '#36B36B'], [13, '#9BD14F'],
  [19, '#F5E356'], [25, '#F7A531'], [31, '#E8522B'], [37, '#A8162E'], [42, '#E06AB4'],
  [48, '#FBE3F2'],
]);

/** Brown is dry. Green deepens to teal and purple as the air becomes tropical. */
// prettier-ignore
export const DEWPOINT = createPalette([-15, 30], [
  [-100, '#3D2A1C'], [-20, '#3D2A1C'], [-8, '#7A5633'], [2, '#B99A66'], [8, '#D9D3A0'],
  [12, '#9AD483'], [16, '#3FB152'], [19, '#127A3C'], [21, '#12857F'], [23.5, '#3667C4'],
  [26, '#8A4FD0'], [30, '#E58AD6'],
]);

// prettier-ignore
export const WIND = createPalette([0, 35], [
  [0, '#27406B40'], [3, '#2F5FA8B3'], [6, '#2FA3C9'], [10, '#3CC46B'], [14, '#D9E03F'],
  [18, '#F59B1E'], [23, '#EE3324'], [28, '#C22C9E'], [35, '#E9B5F7'], [50, '#FFFFFF'],
]);

/** Supercells become likely from about 18 m/s. */
// prettier-ignore
export const SHEAR = createPalette([5, 40], [
  [0, '#27406B00'], [8, '#27406B66'], [13, '#2F6FC0'], [18, '#35B9D6'], [22, '#58CC72'],
  [26, '#F2E23A'], [31, '#F5821E'], [36, '#E0304E'], [42, '#E58AE8'], [55, '#FFFFFF'],
]);

// prettier-ignore
export const PRESSURE = createPalette([972, 1046], [
  [860, '#FBE3F2'], [950, '#E58AE8'], [976, '#8E3BD6'], [990, '#3F55CC'], [1000, '#2F9BD6'],
  [1008, '#6FD0C0'], [1014, '#DDE8C2'], [1020, '#F2D25A'], [1030, '#F08A2E'], [1044, '#C2302A'],
]);

// prettier-ignore
export const CAPE = createPalette([0, 5500], [
  [0, '#27567D00'], [100, '#27567D80'], [500, '#3A8FB7'], [1000, '#3CC46B'], [1750, '#F2E23A'],
  [2500, '#F59B1E'], [3250, '#EE3324'], [4000, '#A8163A'], [5000, '#E06AD8'], [6000, '#F7E1FA'],
]);

// prettier-ignore
export const CIN = createPalette([-400, 0], [
  [-2100, '#F2C4F0'], [-400, '#E58AE8'], [-300, '#8E3BD6'], [-200, '#4149C9'], [-100, '#2F8FDB'],
  [-50, '#55CFE0'], [-25, '#8FE3D899'], [-5, '#8FE3D800'],
]);

// prettier-ignore
export const HELICITY = createPalette([0, 650], [
  [25, '#27567D00'], [50, '#27567D99'], [100, '#3A8FB7'], [150, '#3CC46B'], [225, '#F2E23A'],
  [300, '#F59B1E'], [400, '#EE3324'], [500, '#A8163A'], [600, '#E06AD8'], [700, '#F7E1FA'],
]);

// prettier-ignore
export const UPDRAFT_HELICITY = createPalette([0, 400], [
  [10, '#3A8FB700'], [25, '#3A8FB7'], [50, '#3CC46B'], [75, '#F2E23A'], [125, '#F59B1E'],
  [175, '#EE3324'], [250, '#C22C9E'], [325, '#E58AE8'], [400, '#FFFFFF'],
]);

/** Contours lie over the radar, so their hues are those that reflectivity and warnings use least. */
// prettier-ignore
export const HAIL_SIZE = createPalette([10, 102], [
  [0, '#8FF5E4'], [12.7, '#8FF5E4'], [25.4, '#38C6FF'], [38.1, '#7D8CFF'], [50.8, '#C77DFF'],
  [76.2, '#FFA3DA'], [100, '#FFFFFF'],
]);

// prettier-ignore
export const HAIL_PROBABILITY = createPalette([0, 100], [
  [0, '#8FF5E4'], [10, '#8FF5E4'], [30, '#38C6FF'], [50, '#7D8CFF'], [70, '#D98AFF'],
  [90, '#FFFFFF'],
]);

// prettier-ignore
export const ROTATION = createPalette([0, 36], [
  [0, '#8FF5E4'], [6, '#8FF5E4'], [10, '#38C6FF'], [15, '#7D8CFF'], [20, '#D98AFF'],
  [30, '#FFFFFF'],
]);
