<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="50">
                <item android:offset="0.52" android:color="#FF2D2D" />
                <item android:offset="0.7" android:color="#650606" />
                <item android:offset="1" android:color="#000000" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
