export { PuzzlePickerScreen as default } from '@/components/puzzle/PuzzlePickerScreen';
