"""METARs and TAFs, which a periodic task decodes and stores."""
