/** Stands still until a test moves it. Times are local. */
export class TestClock {
  private at = new Date('2027-01-05T09:00').getTime()

  now = () => this.at

  set(localTime: string) {
    this.at = new Date(localTime).getTime()
  }

  advance(ms: number) {
    this.at += ms
  }
}
