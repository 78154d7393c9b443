"""The PPR and book-out pages that an airfield shows in an iframe on its own website."""
