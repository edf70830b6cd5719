// Applied to the phone app, whose key the Wear module takes. Read at each build, so no password is written down.

// Prebuild may have found the rest of the key in .env, which Gradle does not read.
def exported = { String name ->
  def value = System.getenv(name)
  if (!value) throw new GradleException(name + ' is not exported. See docs/release.md. Gradle does not read .env.')
  value
}

if (System.getenv('ANDROID_UPLOAD_KEYSTORE')) {
  def upload = android.signingConfigs.create('upload')
  upload.storeFile = file(exported('ANDROID_UPLOAD_KEYSTORE'))
  upload.storePassword = exported('ANDROID_UPLOAD_KEYSTORE_PASSWORD')
  upload.keyAlias = exported('ANDROID_UPLOAD_KEY_ALIAS')
  upload.keyPassword = exported('ANDROID_UPLOAD_KEY_PASSWORD')
  android.buildTypes.release.signingConfig = upload
}

// A bundle is only ever for a store, and the debug key is public. EAS has put in its own key by now.
gradle.taskGraph.whenReady { graph ->
  [':app', ':wear'].each { path ->
    if (graph.hasTask(path + ':bundleRelease') && project(path).android.buildTypes.release.signingConfig.name == 'debug') {
      throw new GradleException('A store bundle needs your upload key. Export ANDROID_UPLOAD_KEYSTORE and the three settings beside it in docs/release.md. Gradle does not read .env.')
    }
  }
}
