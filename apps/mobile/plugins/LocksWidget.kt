package org.smartlock.app.widget

import android.content.Context
import android.content.Intent
import com.reactnativeandroidwidget.RNWidgetProvider

/** WorkManager can start JavaScript long after a tap, and a command's deadline counts from the tap. */
class LocksWidget : RNWidgetProvider() {
  override fun onReceive(context: Context, intent: Intent) {
    val tap = intent.getBundleExtra("clickActionData")
    if (tap != null) {
      tap.putDouble("tappedAt", System.currentTimeMillis().toDouble())
      intent.putExtra("clickActionData", tap)
    }
    super.onReceive(context, intent)
  }
}
