export const privacy = {
  title: 'Privacy',
  headline: 'Your trips stay on this phone',
  summary: 'No account, no server, no ads, no analytics.',
  sections: {
    stored: 'What is stored',
    sent: 'What leaves the phone',
    control: 'What you control',
  },
  facts: {
    trips: {
      title: 'Trips and riders',
      message:
        'Times, distances, prices, notes, names, payments and your bank details, until you delete them. A saved trip holds no places.',
    },
    route: {
      title: 'Your route, while you drive',
      message: 'GPS points measure the distance and are erased when the trip ends.',
    },
    parking: {
      title: 'Where you last parked',
      message:
        'Rounded to about 100\u00a0m, so that detection notices when you set out. It’s erased when you turn detection off. On an iPhone, it can be part of the phone’s own backup.',
    },
    prices: {
      title: 'A rounded position, for prices',
      message:
        'Tankerkönig receives your position rounded to about 1\u00a0km, the search radius, the key and the app’s version, at most once every 5 minutes. Like any website, it sees your IP address.',
    },
    sharing: {
      title: 'What you share yourself',
      message: 'A trip summary, payment request or export goes only to the app that you pick.',
    },
    permissions: {
      title: 'Every permission is optional',
      message:
        'Location measures trips and finds local prices. Motion tells driving from cycling. Without either, you can add trips manually.',
    },
    backup: {
      title: 'Backups are up to you',
      message:
        'iCloud and Google backups skip your trips, so export a backup before you change phones. The file isn’t encrypted and includes names and bank details.',
    },
    deletion: {
      title: 'Deleted means deleted',
      message: 'A deleted trip is overwritten. Uninstalling removes everything the app has stored.',
    },
  },
};
