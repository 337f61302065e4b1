// Checks what can be checked of android/ and ios/ without their SDKs. Run it from the repository root.
import './android.mjs';
import './ios.mjs';
import './linking.mjs';
