import type { Feedback } from '@/ports/feedback.port'

export class TestFeedback implements Feedback {
  readonly toasts: { title: string; kind: string }[] = []

  readonly haptics: string[] = []

  toast(title: string, kind: string) {
    this.toasts.push({ title, kind })
  }

  haptic(kind: string) {
    this.haptics.push(kind)
  }
}
