/** The brand mark on a 100 by 100 grid: a case with a T-account. The app icons derive from it. */
export const MARK = {
  gradientStart: '#FDB12F',
  gradientEnd: '#F25C14',
  strokeColor: '#FFFFFF',
  strokeWidth: 5,
  cornerRadius: 26,
  path:
    'M30 33h40a10 10 0 0 1 10 10v24a10 10 0 0 1-10 10H30a10 10 0 0 1-10-10V43a10 10 0 0 1 10-10z' +
    'M38 33v-4a6 6 0 0 1 6-6h12a6 6 0 0 1 6 6v4M35 48h30M50 48v17',
};
