// A zone west of UTC with daylight saving, where wrong day boundaries show.
module.exports = () => {
  process.env.TZ = 'America/Chicago'
}
