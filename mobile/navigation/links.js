import { createURL } from 'expo-linking';

// The web build shares its origin with the API, so no path here may be one of the API's.
export const links = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: '', Search: 'search', Favourites: 'favourites', Profile: 'profile' },
      },
      SpotDetail: 'spot/:spotId',
      SpotForm: 'spot-form',
      Nearby: { path: 'nearby', parse: { lat: Number, lon: Number } },
      ParkingTime: 'parking-time',
      Legend: 'legend',
      District: 'district/:districtId',
      SignIn: 'sign-in',
      Password: 'password',
      FavouriteName: 'favourite-name/:spotId',
      MySpots: 'my-spots',
      MyChecks: 'my-checks',
      MyComments: 'my-comments',
      About: 'about',
      OfflineData: 'offline-data',
      Waiting: 'waiting',
      Report: 'report/:targetType/:targetId',
      Moderation: 'moderation-queue',
      Driver: 'driver/:driverId',
    },
  },
};
