#!/bin/bash
# Xcode build phase: copies values from package.json and app.config.json into the built Info.plist.
set -euo pipefail

cd "$SRCROOT/.."
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
app_version=$("$NODE_BINARY" --print "require('./package.json').version")
license_key=$("$NODE_BINARY" --print "require('./app.config.json').geolocationLicenseKeys.ios")

if [[ "$CONFIGURATION" == Release && -z "$license_key" ]]; then
  echo "error: A release build needs geolocationLicenseKeys.ios in app.config.json. See docs/releasing.md." >&2
  exit 1
fi

plutil -replace CFBundleShortVersionString -string "$app_version" "$info_plist"
plutil -replace CFBundleVersion -string "$app_version" "$info_plist"
plutil -replace TSLocationManagerLicense -string "$license_key" "$info_plist"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the Firebase emulators serve plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
fi
