// The backgrounds packaged with the app, in display order. `title` is an i18n key.
// `npm run artwork` generates the image files.

export const BUNDLED_BACKGROUNDS = [
  {
    id: 'studio',
    title: 'bundled.studio',
    assetModule: require('../../assets/backgrounds/studio.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/studio-thumb.jpg'),
  },
  {
    id: 'charcoal',
    title: 'bundled.charcoal',
    assetModule: require('../../assets/backgrounds/charcoal.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/charcoal-thumb.jpg'),
  },
  {
    id: 'honey',
    title: 'bundled.honey',
    assetModule: require('../../assets/backgrounds/honey.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/honey-thumb.jpg'),
  },
  {
    id: 'window',
    title: 'bundled.window',
    assetModule: require('../../assets/backgrounds/window.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/window-thumb.jpg'),
  },
  {
    id: 'palm',
    title: 'bundled.palm',
    assetModule: require('../../assets/backgrounds/palm.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/palm-thumb.jpg'),
  },
  {
    id: 'podium',
    title: 'bundled.podium',
    assetModule: require('../../assets/backgrounds/podium.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/podium-thumb.jpg'),
  },
  {
    id: 'portrait',
    title: 'bundled.portrait',
    assetModule: require('../../assets/backgrounds/portrait.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/portrait-thumb.jpg'),
  },
  {
    id: 'marble',
    title: 'bundled.marble',
    assetModule: require('../../assets/backgrounds/marble.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/marble-thumb.jpg'),
  },
  {
    id: 'wood',
    title: 'bundled.wood',
    assetModule: require('../../assets/backgrounds/wood.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/wood-thumb.jpg'),
  },
  {
    id: 'paper',
    title: 'bundled.paper',
    assetModule: require('../../assets/backgrounds/paper.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/paper-thumb.jpg'),
  },
  {
    id: 'garden',
    title: 'bundled.garden',
    assetModule: require('../../assets/backgrounds/garden.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/garden-thumb.jpg'),
  },
  {
    id: 'sky',
    title: 'bundled.sky',
    assetModule: require('../../assets/backgrounds/sky.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/sky-thumb.jpg'),
  },
  {
    id: 'sunset',
    title: 'bundled.sunset',
    assetModule: require('../../assets/backgrounds/sunset.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/sunset-thumb.jpg'),
  },
  {
    id: 'hills',
    title: 'bundled.hills',
    assetModule: require('../../assets/backgrounds/hills.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/hills-thumb.jpg'),
  },
  {
    id: 'lights',
    title: 'bundled.lights',
    assetModule: require('../../assets/backgrounds/lights.jpg'),
    thumbAssetModule: require('../../assets/backgrounds/lights-thumb.jpg'),
  },
];
