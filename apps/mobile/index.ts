// First, and outside any screen: the OS starts this file for a geofence or a widget tap with nothing on show.
import './src/platform/phone';
import 'expo-router/entry';
