import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { useRecipeById } from '@/hooks/useDayMeals';
import { useLocalCopy } from '@/hooks/useLocalCopy';

interface Props {
  recipeId: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function DishPicture({ recipeId, ...look }: Props) {
  return <Picture source={useLocalCopy(useRecipeById(recipeId)?.photoUrl)} label={null} {...look} />;
}
