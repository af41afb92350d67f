/** Formats that iOS doesn't know by itself. */
const FORMATS = [
  { id: 'com.topografix.gpx', name: 'GPX track', extension: 'gpx', kind: 'public.xml' },
  { id: 'com.garmin.tcx', name: 'TCX activity', extension: 'tcx', kind: 'public.xml' },
  { id: 'com.garmin.fit', name: 'FIT activity', extension: 'fit', kind: 'public.data' },
  { id: 'app.walkmap.fwss', name: 'Fog of World snapshot', extension: 'fwss', kind: 'public.data' },
];

// Safari saves some tracks as `.gpx.xml`.
const KNOWN_TYPES = ['public.zip-archive', 'org.gnu.gnu-zip-archive', 'public.xml'];

/** Info.plist keys that list the app under "Open with". */
export const documentTypes = {
  // iOS then hands over a copy, which stays readable however long an import takes.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Recorded walks',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [...FORMATS.map(({ id }) => id), ...KNOWN_TYPES],
    },
  ],
  UTImportedTypeDeclarations: FORMATS.map(({ id, name, extension, kind }) => ({
    UTTypeIdentifier: id,
    UTTypeDescription: name,
    UTTypeConformsTo: [kind],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  })),
};

/** Android matches by media type, and calls a format that it doesn't know an octet stream. */
export const openWithFilter = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [
    'application/gpx+xml',
    'application/vnd.garmin.tcx+xml',
    'application/vnd.ant.fit',
    'application/zip',
    'application/gzip',
    'application/xml',
    'text/xml',
    'application/octet-stream',
  ].map((mimeType) => ({ scheme: 'content', mimeType })),
};
