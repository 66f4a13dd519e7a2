import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Editor } from './editor-store';

/** Where a form covers the outline, Android's back button closes the form and not the editor. */
export function useBackToOutline(editor: Editor, formCovers: boolean) {
  useFocusEffect(
    useCallback(() => {
      if (!formCovers || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        editor.select(null);
        return true;
      });
      return () => listener.remove();
    }, [editor, formCovers]),
  );
}
