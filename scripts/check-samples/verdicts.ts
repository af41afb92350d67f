/**
 * What the preview should make of each sample: the kinds that it offers, then its reasons for
 * skipping, joined by " | ". A sample that is not listed should give one ticked walk.
 */
export const VERDICTS: Record<string, RegExp> = {
  'apple-health/apple_health_export/export.xml': /^run$/,
  'apple-health/apple_health_export/workout-routes/route_2019-06-11_3.00pm.gpx': /^It hardly moves/,
  'apple-health/export.zip': /^walk \| run \| It has no positions\.$/,
  'derived/iso-8859-1.gpx': /^The file’s text is encoded as ISO-8859-1/,
  'derived/utf-16.gpx': /^The file’s text is encoded as UTF-16/,
  'fit/indoor_no-gps.fit': /^It has no positions/,
  'fit/wahoo_ride.fit': /^A ride/,
  'fog-of-world/Snapshot-20260601T232045+0800.fwss': /^layer$/,
  'fog-of-world/Sync/23e4lltkkoke': /^layer$/,
  'fog-of-world/Sync/cd36lltksiwo': /^layer$/,
  'fog-of-world/fow_2.zip': /^layer$/,
  'gpx/alltrails_planned_no-times.gpx': /^A planned route/,
  'gpx/expertgps_iso-8859-1.gpx': /^walk \| A planned route/,
  'gpx/gaia_route-only.gpx': /^A planned route.* \| A planned route/,
  'gpx/garmin-etrex_drive.gpx': /^Too fast/,
  'gpx/gpsbabel_1.0_hike_four-tracks.gpx': /^walk \| walk \| It has no positions\. \| A planned/,
  'gpx/gpslogger_1.0_stub.gpx': /^It hardly moves/,
  'gpx/gpx-studio_chinese-name.gpx': /^A planned route/,
  'gpx/komoot_stub.gpx': /^A ride/,
  'gpx/organic-maps_stub.gpx': /^Too fast.* \| A planned route/,
  // It states no type, and moves at 3 to 4 m/s.
  'gpx/osmand_three-segments.gpx': /^run$/,
  'gpx/phone_stationary_no-zone.gpx': /^log$/,
  'gpx/polar_walk_ten-passes.gpx': /^walk( \| walk){9}$/,
  'gpx/stepofmyworld_chinese-am-pm.gpx': /^log$/,
  'gpx/wahoo_points-without-position.gpx': /^It hardly moves/,
  'gpx/waypoints-only_bom.gpx': /^It has no track/,
  'gz/garmin_5k_2013-06-08.TCX.gz': /^run$/,
  'gz/garmin_5k_2013-06-15.TCX.gz': /^run$/,
  'gz/strava_run.gpx.gz': /^run$/,
  'strava-export/activities.csv': /^run$/,
  'strava-export/activities/12866632127.fit.gz': /^run$/,
  'tcx/course.tcx': /^A planned route/,
};

/** Samples that only describe another file, which is imported with them. */
export const COMPANIONS: Record<string, string> = {
  'apple-health/apple_health_export/export.xml':
    'apple-health/apple_health_export/workout-routes/route_2019-06-11_3.00pm.gpx',
  'strava-export/activities.csv': 'strava-export/activities/12866632127.fit.gz',
};
