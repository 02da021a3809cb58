/** The stores require both beside a subscription. The full privacy page is docs/privacy.md. */
export const legalTexts = [
  {
    title: 'Terms of use',
    paragraphs: [
      'The app is licensed to you under the standard terms of the store that you got it from. That store takes the payment and handles refunds.',
      'A monthly or yearly membership renews at the price shown unless you cancel it in your store account at least 24 hours before it ends. Lifetime is paid once. If a membership ends, you can still read, edit and export your log.',
      'Workouts are suggestions, not medical advice. Scale them to your ability, and stop if something hurts.',
    ],
  },
  {
    title: 'Privacy policy',
    paragraphs: [
      'The app has no account, server, advertising or analytics. Its makers receive nothing from it.',
      'Your profile, plans and log, with any heart rate from a watch, are stored on your devices and in their own backups. They go elsewhere only when you export or share them, or switch on sync or activity credit in Health Connect. Purchases fall under your store’s privacy terms.',
      'Uninstalling the app erases its data on that device. To erase synced data, delete the sync folder or the app’s iCloud data.',
    ],
  },
];
