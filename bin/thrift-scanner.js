#!/usr/bin/env node
import '../backend/dist/main.js';
