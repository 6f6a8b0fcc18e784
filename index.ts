import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { Root } from '@/app/root'
import { phone } from '@/lib/device'

registerRootComponent(() => createElement(Root, { device: phone }))
