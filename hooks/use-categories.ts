import { useSuspenseQuery } from '@tanstack/react-query'

import { resident } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { useTill } from '@/providers/till-provider'
import {
  deleteCategory,
  listCategories,
  reorderCategories,
  saveCategory,
} from '@/repositories/category.repository'

export const categoriesQuery = resident('categories', listCategories)

export const useCategories = () =>
  useSuspenseQuery(categoriesQuery(useTill().db)).data

export const useSaveCategory = () =>
  useWrite(saveCategory, { changes: ['categories'] })

export const useReorderCategories = () =>
  useWrite(reorderCategories, { changes: ['categories', 'items'] })

export const useDeleteCategory = () =>
  useWrite(deleteCategory, { changes: ['categories', 'items'] })
