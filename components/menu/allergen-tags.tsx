import { View } from 'react-native'

import { Pill } from '@/components/ui/pill'

export function AllergenTags({ allergens }: { allergens: string[] }) {
  return (
    <View className="flex-row flex-wrap gap-1">
      {allergens.map((allergen) => (
        <Pill key={allergen} tone="warning" label={allergen} />
      ))}
    </View>
  )
}
