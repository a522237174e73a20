const { AndroidConfig, withAndroidManifest, withMainApplication, withPlugins } = require('expo/config-plugins');

const RECEIVER = 'TimeZoneReceiver';

// The call that expo-notifications makes after a restart, which works out each next ring from the wall clock.
const SOURCE = `
class ${RECEIVER} : android.content.BroadcastReceiver() {
  override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
    expo.modules.notifications.service.delegates.ExpoSchedulingDelegate(context).setupScheduledNotifications()
  }
}
`;

const withSource = (config) =>
  withMainApplication(config, (mod) => {
    if (!mod.modResults.contents.includes(SOURCE)) mod.modResults.contents += SOURCE;
    return mod;
  });

const withRegistration = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== `.${RECEIVER}`);
    application.receiver = [
      ...others,
      {
        $: { 'android:name': `.${RECEIVER}`, 'android:exported': 'false' },
        'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] }],
      },
    ];
    return mod;
  });

/** Android sets each alarm for an instant. This sets them again when the zone changes, even with the app closed. */
module.exports = (config) => withPlugins(config, [withSource, withRegistration]);
