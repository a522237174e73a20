"""Prints an HTML file to an A4 PDF with WebKitGTK: printInWebKit.py PAGE.html OUT.pdf MARGIN_MM"""
import sys
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2

source, target, margin = Path(sys.argv[1]), Path(sys.argv[2]), float(sys.argv[3])

setup = Gtk.PageSetup()
setup.set_paper_size(Gtk.PaperSize.new(Gtk.PAPER_NAME_A4))
for side in ("top", "bottom", "left", "right"):
    getattr(setup, f"set_{side}_margin")(margin, Gtk.Unit.MM)

settings = Gtk.PrintSettings()
settings.set_printer("Print to File")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, target.resolve().as_uri())

view = WebKit2.WebView()
job = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
job.connect("finished", Gtk.main_quit)
view.connect("load-changed", lambda _, event: event == WebKit2.LoadEvent.FINISHED and job.print_())
view.load_html(source.read_text(encoding="utf-8"))
Gtk.main()
