import { serveWebBuild } from '@/scripts/serve'

export default async function serve() {
  const { url, stop } = await serveWebBuild()
  process.env.WEB_BUILD_URL = url
  return stop
}
