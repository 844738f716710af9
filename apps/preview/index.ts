import '@civic/mobile/dev';
