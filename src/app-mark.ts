/** An elephant that carries a howdah, as one even-odd SVG path. `npm run build:icons` renders the app icons from it. */
export const APP_MARK = {
  size: 100,
  path: [
    // The canopy and its arch.
    'M30 39V29c0-7 8-8 13-14 5 6 13 7 13 14v10h-8v-6a5 5 0 0 0-10 0v6z',
    // The body, the legs and the trunk.
    'M18 82V60a17 17 0 0 1 17-17h29a18 18 0 0 1 18 18v16a4 4 0 0 1-8 0V68a4 4 0 0 0-8 0v14H52v-5a9 9 0 0 0-20 0v5z',
    // The eye.
    'M67 55a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z',
  ].join(''),
};
