const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// React Native's OkHttp client has no timeouts, and an aborted request only resets its HTTP/2 stream. OkHttp replaces a
// connection that the mobile network has dropped only after one of its own timeouts, so every retry would reuse it.
/** Below the interval of SOS retries by more than the second that OkHttp waits for a ping's reply. */
const READ_TIMEOUT_SECONDS = 12;
/** The response to an upload follows the buffered end of its body, which a slow network is still sending. */
const UPLOAD_STALL_TIMEOUT_SECONDS = 60;
/** OkHttp's default of 5 would queue an SOS behind the requests of a launch. */
const MAX_REQUEST_COUNT = 64;

// expo-image also uses this factory. With a Context, the builder would add a disk cache that keeps photos after sign-out.
const KOTLIN_SOURCE = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      val seconds = java.util.concurrent.TimeUnit.SECONDS
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = ${MAX_REQUEST_COUNT} })
        .writeTimeout(${UPLOAD_STALL_TIMEOUT_SECONDS}, seconds)
        .addInterceptor { chain ->
          val isUpload = chain.request().body?.contentType()?.type == "multipart"
          val timeoutSeconds = if (isUpload) ${UPLOAD_STALL_TIMEOUT_SECONDS} else ${READ_TIMEOUT_SECONDS}
          chain.withReadTimeout(timeoutSeconds, seconds).proceed(chain.request())
        }
        .build()
    }`;

/** Configures the HTTP client behind `fetch` on Android, before React Native creates it. */
module.exports = function withOkHttpClient(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'okhttp-client',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
