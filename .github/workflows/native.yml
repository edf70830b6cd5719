# Compiles the native projects, and keeps Android builds that can be installed. It needs no secret.
name: Native builds

on:
  workflow_dispatch:
  push:
    tags: ['v*']

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: '1'

jobs:
  android:
    name: Android, ${{ matrix.watches }} watches
    runs-on: ubuntu-latest
    timeout-minutes: 90
    strategy:
      # A fault in the watch apps or the widgets must not hold up the alarm.
      fail-fast: false
      matrix:
        watches: [with, without]
    env:
      WITHOUT_WATCHES: ${{ matrix.watches == 'without' && '1' || '' }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - name: Compile, and sign with the debug key
        working-directory: android
        run: |
          tasks=(:app:assembleRelease)
          if [ -z "$WITHOUT_WATCHES" ]; then tasks+=(:wear:assembleRelease); fi
          ./gradlew "${tasks[@]}" --continue \
            -Dorg.gradle.jvmargs='-Xmx6g -XX:MaxMetaspaceSize=1g' \
            -PreactNativeArchitectures=arm64-v8a
      - name: Keep the phone app
        if: ${{ !cancelled() }}
        uses: actions/upload-artifact@v4
        with:
          name: android-${{ matrix.watches }}-watches
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
      - name: Keep the Wear OS app
        if: ${{ !cancelled() && matrix.watches == 'with' }}
        uses: actions/upload-artifact@v4
        with:
          name: wear-os
          path: plugins/watch/wear/build/outputs/apk/release/wear-release.apk
          if-no-files-found: error

  iphone:
    name: iPhone, ${{ matrix.watches }} watches
    runs-on: macos-26
    timeout-minutes: 90
    strategy:
      fail-fast: false
      matrix:
        watches: [with, without]
    env:
      WITHOUT_WATCHES: ${{ matrix.watches == 'without' && '1' || '' }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - run: npm ci
      - run: npx expo prebuild --platform ios --no-install
      - run: pod install
        working-directory: ios
      # The app's scheme builds the watch app and the widgets too. An -sdk would force them onto the iPhone's.
      - name: Compile, unsigned
        working-directory: ios
        run: |
          xcodebuild build -quiet \
            -workspace WakeTimePlanner.xcworkspace -scheme WakeTimePlanner -configuration Release \
            -destination 'generic/platform=iOS' CODE_SIGNING_ALLOWED=NO
