<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85" android:rotation="0">
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M54,54 A27,27 0 0 0 74.68,36.64 A27,27 0 0 1 79.87,46.27 A35.91,35.91 0 0 1 52.37,63.19 A27,27 0 0 1 54,54 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M52.37,63.19 A35.91,35.91 0 0 0 79.87,46.27 A27,27 0 0 1 80.39,59.70 A44.82,44.82 0 0 1 53.83,72 A27,27 0 0 1 52.37,63.19 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M53.83,72 A44.82,44.82 0 0 0 80.39,59.70 A27,27 0 0 1 58.69,80.59 A27,27 0 0 1 53.83,72 Z" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85" android:rotation="120">
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M54,54 A27,27 0 0 0 74.68,36.64 A27,27 0 0 1 79.87,46.27 A35.91,35.91 0 0 1 52.37,63.19 A27,27 0 0 1 54,54 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M52.37,63.19 A35.91,35.91 0 0 0 79.87,46.27 A27,27 0 0 1 80.39,59.70 A44.82,44.82 0 0 1 53.83,72 A27,27 0 0 1 52.37,63.19 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M53.83,72 A44.82,44.82 0 0 0 80.39,59.70 A27,27 0 0 1 58.69,80.59 A27,27 0 0 1 53.83,72 Z" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85" android:rotation="240">
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M54,54 A27,27 0 0 0 74.68,36.64 A27,27 0 0 1 79.87,46.27 A35.91,35.91 0 0 1 52.37,63.19 A27,27 0 0 1 54,54 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M52.37,63.19 A35.91,35.91 0 0 0 79.87,46.27 A27,27 0 0 1 80.39,59.70 A44.82,44.82 0 0 1 53.83,72 A27,27 0 0 1 52.37,63.19 Z" />
        <path android:strokeColor="#000000" android:strokeWidth="2.6" android:strokeLineJoin="round"
            android:pathData="M53.83,72 A44.82,44.82 0 0 0 80.39,59.70 A27,27 0 0 1 58.69,80.59 A27,27 0 0 1 53.83,72 Z" />
    </group>
</vector>
