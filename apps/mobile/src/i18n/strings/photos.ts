import { defineStrings } from '../defineStrings';

export const photos = defineStrings(
  {
    label: 'Photos',
    optionalNote: 'Optional, up to {{maxCount}}',
    camera: 'Camera',
    gallery: 'Gallery',
    photo: 'Photo {{position}} of {{total}}',
    remove: 'Remove photo {{position}}',
    previous: 'Previous photo',
    next: 'Next photo',
    unavailable: 'Photo not loaded',
    importing: 'Preparing the photo…',
    importFailed: 'That photo could not be added. Please try another.',
  },
  {
    label: 'ఫోటోలు',
    optionalNote: 'ఐచ్ఛికం, {{maxCount}} వరకు',
    camera: 'కెమెరా',
    gallery: 'గ్యాలరీ',
    photo: 'ఫోటో {{position}} / {{total}}',
    remove: 'ఫోటో {{position}} తీసివేయండి',
    previous: 'మునుపటి ఫోటో',
    next: 'తర్వాతి ఫోటో',
    unavailable: 'ఫోటో లోడ్ కాలేదు',
    importing: 'ఫోటో సిద్ధమవుతోంది…',
    importFailed: 'ఆ ఫోటోను జోడించలేకపోయాం. దయచేసి మరొకటి ప్రయత్నించండి.',
  },
);

export const camera = defineStrings(
  {
    takePhoto: 'Take photo',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    failed: 'The camera is not working. Try again, or choose a photo from the gallery.',
    askingTitle: 'The camera is needed',
    photoPurpose: 'A photo shows exactly what you see. The camera is on only while this screen is open.',
    scanPurpose: 'It reads the QR code on the bin, so that the city knows which one to clear. No photo is taken.',
    permissionTitle: 'The camera is not allowed',
    deniedMessage: 'Allow the camera to show the city what you see.',
    blockedMessage: 'Allow the camera in Settings to show the city what you see.',
    allow: 'Allow camera',
  },
  {
    takePhoto: 'ఫోటో తీయండి',
    torchOn: 'టార్చ్ ఆన్ చేయండి',
    torchOff: 'టార్చ్ ఆఫ్ చేయండి',
    failed: 'కెమెరా పని చేయడం లేదు. మళ్లీ ప్రయత్నించండి, లేదా గ్యాలరీ నుండి ఫోటో ఎంచుకోండి.',
    askingTitle: 'కెమెరా అవసరం',
    photoPurpose: 'మీరు చూస్తున్నది ఫోటోలో స్పష్టంగా తెలుస్తుంది. ఈ స్క్రీన్ తెరిచి ఉన్నప్పుడే కెమెరా ఆన్‌లో ఉంటుంది.',
    scanPurpose: 'ఏ కుండీ ఖాళీ చేయాలో తెలియడానికి కెమెరా దానిపై ఉన్న QR కోడ్‌ను చదువుతుంది. ఫోటో తీయదు.',
    permissionTitle: 'కెమెరాకు అనుమతి లేదు',
    deniedMessage: 'మీరు చూస్తున్నది నగరానికి చూపడానికి కెమెరాను అనుమతించండి.',
    blockedMessage: 'మీరు చూస్తున్నది నగరానికి చూపడానికి సెట్టింగ్స్‌లో కెమెరాను అనుమతించండి.',
    allow: 'కెమెరాను అనుమతించండి',
  },
);
